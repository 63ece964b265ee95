import { Refusal } from "../refusal.js";
import { utcDay } from "../time.js";

export const MIN_AGE_YEARS = 18;
export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;

/** The photos that each kind of document needs. */
export const DOCUMENT_PHOTOS = {
  passport: ["front", "selfie"],
  id_card: ["front", "back", "selfie"],
  driving_licence: ["front", "back", "selfie"],
};

const EARLIEST_BIRTH_DATE = "1900-01-01";

// How each format's magic bytes begin in base64.
const PHOTO_SIGNATURES = { "image/jpeg": "/9j/", "image/png": "iVBORw0KGg" };

function isCalendarDay(text) {
  const timeMs = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(timeMs) && utcDay(timeMs) === text;
}

/** `date` is `YYYY-MM-DD`. */
export function dateOfBirthProblem(date, nowMs) {
  const today = utcDay(nowMs);
  if (!isCalendarDay(date) || date < EARLIEST_BIRTH_DATE || date > today)
    return new Refusal("date_of_birth_invalid");

  const comingOfAge = `${Number(date.slice(0, 4)) + MIN_AGE_YEARS}${date.slice(4)}`;
  if (comingOfAge > today)
    return new Refusal("too_young", { age: MIN_AGE_YEARS });
  return null;
}

/** The media type of a base64 photo, judged by its content. */
export const photoType = (base64) =>
  Object.keys(PHOTO_SIGNATURES).find((type) =>
    base64.startsWith(PHOTO_SIGNATURES[type]),
  );

export function photoProblem(base64) {
  if (base64.length > Math.ceil(MAX_PHOTO_BYTES / 3) * 4)
    return new Refusal("photo_too_large", {
      megabytes: MAX_PHOTO_BYTES / 1024 / 1024,
    });
  if (!photoType(base64) || /[^A-Za-z\d+/=]|=[^=]/.test(base64))
    return new Refusal("photo_invalid");
  return null;
}
