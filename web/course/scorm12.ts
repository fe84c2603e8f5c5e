import { Scorm12API } from "scorm-again";
import { reportingSetter } from "./scormApi";

window.startScormApi = (cmi, tell) => {
  const api = new Scorm12API({ lmsCommitUrl: false });
  api.loadFromFlattenedJSON(cmi);
  api.LMSSetValue = reportingSetter(api.lmsSetValue.bind(api), tell);
  api.on("LMSFinish", () => tell({ type: "finished" }));
  Object.assign(window, { API: api });
};
