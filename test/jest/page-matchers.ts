const verdictColours = { 'rgb(18, 122, 69)': 'green', 'rgb(138, 90, 0)': 'amber', 'rgb(180, 35, 24)': 'red' };

const reaches = (locator, state) =>
  locator.waitFor({ state }).then(
    () => true,
    () => false,
  );
const textOf = (scope) => (scope.goto ? scope.locator('body') : scope).innerText({ timeout: 1000 });

expect.extend({
  /** Waits until the page or locator shows the text; with `.not`, until it no longer does. */
  async toShow(scope, text) {
    const met = await reaches(
      scope.getByText(text).filter({ visible: true }).first(),
      this.isNot ? 'hidden' : 'visible',
    );
    const shown = met ? '' : await textOf(scope);
    return {
      pass: met !== Boolean(this.isNot),
      message: () => `Expected ${this.isNot ? 'not ' : ''}to see ${text} in:\n${shown}`,
    };
  },

  async toShowVerdict(page, colour, text) {
    const band = page.getByRole('alert').filter({ hasText: text }).first();
    const ground =
      (await reaches(band, 'visible')) && (await band.evaluate((node) => getComputedStyle(node).backgroundColor));
    const shown = ground || (await textOf(page));
    return {
      pass: verdictColours[ground] === colour,
      message: () => `Expected "${text}" in ${colour}, and saw:\n${shown}`,
    };
  },
});
