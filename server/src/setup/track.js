// Vouchmint: keeps the click id (rclid) in a first-party cookie and fills <input name="rclid">.
(() => {
  const MAX_AGE_SECONDS = 90 * 24 * 60 * 60;
  const domain = document.currentScript?.dataset.domain;
  const urlClickId = location.search.match(/[?&]rclid=([0-9a-f-]{36})(?:&|$)/)?.[1];

  if (urlClickId) {
    document.cookie =
      `rclid=${urlClickId}; Path=/; Max-Age=${MAX_AGE_SECONDS}; SameSite=Lax` +
      (domain ? `; Domain=${domain}` : '') +
      (location.protocol === 'https:' ? '; Secure' : '');
  }

  const getClickId = () =>
    urlClickId ?? document.cookie.match(/(?:^|; )rclid=([0-9a-f-]{36})/)?.[1] ?? null;

  const fillInputs = () => {
    for (const input of document.querySelectorAll('input[name="rclid"]')) {
      input.value = getClickId() ?? input.value;
    }
  };

  window.vouchmint = { getClickId };
  fillInputs();
  document.addEventListener('DOMContentLoaded', fillInputs);
  // The capture phase runs before the page's handlers, and covers forms that are added later.
  document.addEventListener('submit', fillInputs, true);
})();
