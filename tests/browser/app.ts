/** Drives the app in the preview as a thumb would. */
export function appOn(page) {
  // Screens under the top one stay in the page, and a sheet comes last.
  const last = locator => locator.filter({visible: true}).last();
  const exact = {exact: true};

  return {
    text: words => last(page.getByText(words, exact)),
    tap: name =>
      last(
        page
          .getByLabel(name, exact)
          .or(page.getByText(name, exact))
          .and(page.locator(':not([role=menu] *)')),
      ).click(),
    openTab: name => page.getByRole('tab', {name, ...exact}).click(),
    type: (label, text) => last(page.getByRole('textbox', {name: label, ...exact})).fill(text),
    setSignal: isOn => page.evaluate(on => window.standIns.network.setConnected(on), isOn),
    async scan(code) {
      await page.waitForFunction(() => window.standIns.camera.isActive);
      await page.evaluate(text => window.standIns.camera.show(text), code);
    },
  };
}
