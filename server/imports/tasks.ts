// What the imports' worker thread does.
export { readLearnerList } from "./learners/list";
export { readBankAsJson } from "./questions/bank";
