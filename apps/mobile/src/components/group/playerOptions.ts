import { GENDERS, LEVELS, type Gender } from "@classcourt/domain";

export const GENDER_NAMES: Record<Gender, string> = { F: "Female", M: "Male", X: "Other" };

export const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: GENDER_NAMES[value] }));

export const LEVEL_OPTIONS = LEVELS.map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `Level ${value}`
}));
