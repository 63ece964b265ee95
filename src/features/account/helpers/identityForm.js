import {
  dateOfBirthProblem,
  DOCUMENT_PHOTOS,
  legalNameProblem,
  MIN_AGE_YEARS,
  normalizeName,
} from "@tare/rules";
import i18next from "i18next";

import { serverNow } from "../../../services";

export const BLANK_IDENTITY = {
  legalName: "",
  day: "",
  month: "",
  year: "",
  documentType: "passport",
  front: "",
  back: "",
  selfie: "",
};

/** Gives the date as `YYYY-MM-DD`, and a sentence if it will not do. */
export function readBirthDate({ day, month, year }) {
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  const code = dateOfBirthProblem(date, serverNow())?.code;

  return {
    date,
    problem:
      code &&
      i18next.t(`account:birthDate.problems.${code}`, { age: MIN_AGE_YEARS }),
  };
}

/** Turns what was typed into the request, with a sentence for each field that is wrong. */
export function readIdentity(draft) {
  const { documentType } = draft;
  const legalName = normalizeName(draft.legalName);
  const birth = readBirthDate(draft);

  const photos = {};
  const problems = {
    legalName: legalNameProblem(legalName)?.reason,
    dateOfBirth: birth.problem,
  };

  for (const kind of DOCUMENT_PHOTOS[documentType]) {
    if (draft[kind]) photos[kind] = draft[kind];
    else problems[kind] = i18next.t("account:photos.missing");
  }

  return {
    identity: { legalName, dateOfBirth: birth.date, documentType, photos },
    problems,
  };
}
