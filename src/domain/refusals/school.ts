export const schoolRefusals = {
  "area_exists.retired": "A retired area has this name. Offer that one again, or rename it.",
  "invalid_input.language": "language: The school offers no language with the code “{{language}}”.",
  "invalid_input.logo": "logoPath: A logo must be an undamaged PNG, JPEG, WebP or GIF picture.",
  "not_found.area": "This area does not exist.",
  "not_found.certificate": "This certificate does not exist.",
  "not_found.edition": "This certificate has changed. Open it again to get the new one.",
} as const;
