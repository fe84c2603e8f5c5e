import { Scorm2004API } from "scorm-again";
import { reportingSetter } from "./scormApi";

window.startScormApi = (cmi, tell) => {
  const api = new Scorm2004API({ lmsCommitUrl: false });
  api.loadFromFlattenedJSON(cmi);
  api.SetValue = reportingSetter(api.lmsSetValue.bind(api), tell);
  // There is no sequencing, so any request to navigate leads back to the lesson.
  api.on("Terminate", () => tell({ type: api.adl.nav.request === "_none_" ? "finished" : "exit" }));
  Object.assign(window, { API_1484_11: api });
};
