export const SMALL_PHONE = { width: 320, height: 568 };

/** Changes the text size in the browser's own settings, where 100% is 16 px. */
export async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page);
  const standard = (16 * percent) / 100;
  await session.send('Page.setFontSizes', { fontSizes: { standard } });
  await page.waitForFunction(
    (size) => getComputedStyle(document.documentElement).fontSize === size,
    `${standard}px`,
  );
}

/** The text on a page that runs off its side, is cut short in a tab, or lies over other text. */
export const findMisfits = (page) =>
  page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.getElementById('root');
    const around = (element, matches) =>
      element &&
      (matches(getComputedStyle(element)) ? element : around(element.parentElement, matches));
    const misfits = new Set();
    const lines = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const { parentElement: element, data: text } = walker.currentNode;
      if (!text.trim() || element.closest('[aria-hidden=true], textarea, [data-testid^=toast]'))
        continue;
      if (element.closest('[role=tab]') && element.scrollWidth > element.clientWidth)
        misfits.add(`cut short: ${text}`);
      // A preview of a longer text ends in an ellipsis on purpose.
      if (around(element, (style) => style.textOverflow === 'ellipsis')) continue;
      const pane = around(element, (style) => style.overflowY === 'auto');
      const scrollsSideways = around(element, (style) => style.overflowX === 'auto');
      const range = document.createRange();
      range.selectNodeContents(walker.currentNode);
      // The box of a line takes in the space that it was broken at.
      const slack = parseFloat(getComputedStyle(element).fontSize) * 0.4;
      for (const box of range.getClientRects()) {
        if (!scrollsSideways && (box.left < 0 || box.right > innerWidth + slack))
          misfits.add(`off the side: ${text}`);
        const under = lines.find(
          (line) =>
            line.pane === pane &&
            Math.min(line.box.right, box.right) - Math.max(line.box.left, box.left) > slack &&
            Math.min(line.box.bottom, box.bottom) - Math.max(line.box.top, box.top) > slack,
        );
        if (under) misfits.add(`overlap: ${under.text} / ${text}`);
        lines.push({ pane, box, text });
      }
    }
    return [...misfits];
  });
