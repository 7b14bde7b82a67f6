// Some scanners open a link in their own browser although the app is installed. Only the browser has the fragment.
if (location.hash) {
  for (const link of document.querySelectorAll('#app-link, .site-header a[lang]')) {
    link.href += location.hash;
    link.hidden = false;
  }
}
