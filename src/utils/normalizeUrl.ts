const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns `input` as an absolute http or https URL (`shop.example/p` gets `https://`), or
 * undefined if it is not one. The path, query and fragment stay as typed.
 */
export function normalizeUrl(input: string): string | undefined {
  const text = input.trim();
  const hasScheme = SCHEME_PATTERN.test(text);
  const absoluteUrl = hasScheme
    ? text.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${text}`;

  const url = parseUrl(absoluteUrl);
  // An email address parses as a URL with a username.
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    return undefined;
  }
  // A single word is a host name only when typed with its scheme, as in `http://localhost`.
  return hasScheme || url.hostname.includes('.') ? absoluteUrl : undefined;
}
