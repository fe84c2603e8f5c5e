/** The areas that every school starts with, by id. */
export const areas = {
  budgeting: "Budgeting",
  "data-protection": "Data protection",
  "digital-government": "Digital government",
  "human-resources": "Human resources",
  integrity: "Integrity",
  leadership: "Leadership",
  procurement: "Procurement",
  "public-policy": "Public policy",
} as const;
