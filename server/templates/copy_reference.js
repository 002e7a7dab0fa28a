const button = document.getElementById('copy-reference');
const reference = document.getElementById('reference').textContent;
const label = button.textContent;

// Browsers offer the clipboard only to pages on HTTPS or localhost.
button.hidden = !navigator.clipboard;
button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(reference);
  button.textContent = button.dataset.copiedLabel;
  setTimeout(() => (button.textContent = label), 2500);
});
