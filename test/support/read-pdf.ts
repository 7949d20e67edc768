/** Returns the title, the first page's size in points, and the text of each page. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
    pages.push(text.replace(/\s+/g, ' '));
  }
  const [, , width, height] = (await document.getPage(1)).view;
  const { info } = await document.getMetadata();
  return { title: info.Title, width, height, pages, text: pages.join(' ') };
}
