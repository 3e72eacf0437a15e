export const FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif'
