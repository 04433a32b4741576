/** Shows a PDF in the browser's own reader, which runs apart from the app and its storage. */
async function openInTab(getAddress) {
  // A browser allows a new tab only during the tap itself, which is before the address is known.
  const tab = window.open();
  if (!tab) throw new Error('Your browser blocked the new tab. Allow it, or download the file.');
  try {
    tab.opener = null;
    tab.location = await getAddress();
  } catch (error) {
    tab.close();
    throw error;
  }
}

export const readPdf = navigator.pdfViewerEnabled ? openInTab : null;
