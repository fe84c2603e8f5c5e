import { writeGeneratedTypes } from "./lib/generatedTypes";

await writeGeneratedTypes();
