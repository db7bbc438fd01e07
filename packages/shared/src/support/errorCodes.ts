export const SUPPORT_ERROR_STATUS = {
  attachment_too_large: 413,
  unsupported_attachment: 415,
} as const;
