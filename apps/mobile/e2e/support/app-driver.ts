import { expect } from "@playwright/test";

import { i18n } from "@/i18n";
import { encodeStoredValue } from "@/lib/user-data/stored-format";

const TOUCH_STEP_COUNT = 20;

/** Operates the app by touch. Controls are named by translation key, so it works in any language. */
export class AppDriver {
  constructor(page, locale, screenshotDirectory) {
    this.page = page;
    this.t = i18n.getFixedT(locale);
    this.screenshotDirectory = screenshotDirectory;
    this.isTablet = page.viewportSize().width >= 700;
  }

  /** `userData` maps storage names, such as "list:1", to their values. */
  async open(userData = {}) {
    const entries = Object.entries(userData).map(([name, value]) => [
      `siram:user:${name}`,
      encodeStoredValue(value),
    ]);
    await this.page.addInitScript((items) => {
      if (localStorage.length === 0)
        items.forEach(([key, text]) => localStorage.setItem(key, text));
    }, entries);
    await this.page.goto("/");
  }

  async openAndSync(userData) {
    await this.open(userData);
    await this.expectText(new RegExp(this.t("home.dataYear", { year: "^\\d{4}" })));
  }

  /** The last match is the one in the topmost screen, sheet or dialog. */
  findControl(role, name) {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}(\\s|$)`) }).last();
  }

  async tapControl(role, name) {
    await this.findControl(role, name).tap();
  }

  async tapButton(key, options) {
    await this.tapControl("button", this.t(key, options));
  }

  async tapText(text) {
    await this.page.getByText(text).filter({ visible: true }).first().tap();
  }

  async openTab(name) {
    await this.tapControl("tab", this.t(`common.tabs.${name}`));
  }

  async fillField(label, text) {
    await this.page
      .locator(`:is(input, textarea)[aria-label="${label}"]:visible`)
      .last()
      .fill(text);
  }

  async expectText(text) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Drags a finger from the centre of `locator`. */
  async dragByTouch(locator, distanceX, distanceY) {
    const box = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
      const x = box.x + box.width / 2 + (distanceX * step) / TOUCH_STEP_COUNT;
      const y = box.y + box.height / 2 + (distanceY * step) / TOUCH_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x, y }],
      });
      if (step === 0 || step === TOUCH_STEP_COUNT) await this.waitUntilStable();
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async scrollToEnd() {
    await this.page.evaluate(() =>
      document.querySelectorAll("div").forEach((element) => {
        if (getComputedStyle(element).overflowY === "auto")
          element.scrollTop = element.scrollHeight;
      }),
    );
  }

  /** Waits until two screenshots in a row are equal, which means that animations have ended. */
  async waitUntilStable() {
    let previousImage = Buffer.alloc(0);
    await expect
      .poll(
        async () => {
          const image = await this.page.screenshot();
          const isStable = image.equals(previousImage);
          previousImage = image;
          return isStable;
        },
        { intervals: [150] },
      )
      .toBe(true);
  }

  async captureScreen(name) {
    await this.waitUntilStable();
    const text = await this.page.locator("body").innerText();
    expect(text, "an untranslated key or a missing value").not.toMatch(
      /\b[a-z]+\.[a-z]\w+\.\w+|\{\{|undefined|NaN/,
    );
    await this.page.screenshot({ path: `${this.screenshotDirectory}/${name}.png` });
  }
}
