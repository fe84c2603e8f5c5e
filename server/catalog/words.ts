export { foldedWords, foldText } from "@/domain/search/words";
