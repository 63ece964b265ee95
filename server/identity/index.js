// Identity documents are stored encrypted. This is how they are saved, opened, found by name and compared.

export { findDuplicates, sharesMarks } from "./duplicates.js";
export { openDocuments, savePhotos } from "./documents.js";
export { isAllMarked, markingJob, saveMarks } from "./marking.js";
export { marksOf, marksOfSearch } from "./marks.js";
