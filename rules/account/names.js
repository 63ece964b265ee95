export const MAX_SUBACCOUNT_NAME_LENGTH = 24;
const MAX_API_KEY_NAME_LENGTH = 40;
const MAX_LEGAL_NAME_LENGTH = 120;

// Control characters, lone surrogates, and the marks that reorder the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

export const normalizeName = (text) => text.trim().replace(/\s+/g, " ");

const nameProblem = (maxLength) => (name) => {
  if (name === "") return { code: "name_missing", reason: "Enter a name." };

  if ([...name].length > maxLength) {
    return {
      code: "name_too_long",
      reason: `A name can have at most ${maxLength} characters.`,
      maxLength,
    };
  }
  if (UNPRINTABLE.test(name)) {
    return {
      code: "name_unprintable",
      reason: "A name cannot contain control characters.",
    };
  }
  return null;
};

export const subaccountNameProblem = nameProblem(MAX_SUBACCOUNT_NAME_LENGTH);
export const apiKeyNameProblem = nameProblem(MAX_API_KEY_NAME_LENGTH);
export const legalNameProblem = nameProblem(MAX_LEGAL_NAME_LENGTH);
