// What the uploads' worker thread does.
export { inspect } from "./inspect";
export { stripMetadata } from "./pictures";
export { cleanCaptions } from "./captions";
export { describeMovie } from "./video";
export { unpackCourse } from "./courses/unpack";
export { drawLogo } from "./logo";
