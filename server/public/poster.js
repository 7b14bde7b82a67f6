// The buttons are hidden in the markup, because neither works without JavaScript.
const printButton = document.getElementById('print');
printButton.hidden = false;
printButton.addEventListener('click', () => window.print());

const shareButton = document.getElementById('share');
shareButton.hidden = !navigator.share;
shareButton.addEventListener('click', async () => {
  try {
    await navigator.share({ title: document.title, url: location.href });
  } catch (error) {
    // Closing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
});
