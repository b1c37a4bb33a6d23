/** Longer than the search debounce and the delay before a skeleton appears. */
const IDLE_PERIOD_MS = 300;

/** Waits until the document has stopped changing and its images have loaded. */
export async function waitUntilSettled(page) {
  await page.evaluate(
    (idlePeriodMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idlePeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idlePeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    IDLE_PERIOD_MS,
  );
  await page.evaluate(() => {
    const images = [...document.images].map((image) => Object.assign(image, { loading: 'eager' }));
    return Promise.allSettled(images.map((image) => image.decode()));
  });
}
