import { test as base, expect, type BrowserContextOptions } from "@playwright/test";
import { startSchool, type TestSchool } from "../../server/testing";
import { Device } from "./device";

export { expect };
export { Device, OFFLINE_BANNER, PHONE, TABLET } from "./device";

type Fixtures = {
  /** A real server with an empty school, for this test alone. */
  school: TestSchool;
  device: Device;
  newDevice(options?: BrowserContextOptions & { origin?: string }): Promise<Device>;
};

export const test = base.extend<Fixtures>({
  school: async ({}, provide) => {
    const school = await startSchool();
    await provide(school);
    await school.close();
  },

  newDevice: async ({ browser, school }, provide) => {
    const devices: Device[] = [];
    await provide(async ({ origin = school.url, ...options } = {}) => {
      const context = await browser.newContext(options);
      const device = new Device(context, await context.newPage(), school, origin);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.context.close()));
    expect(devices.flatMap((device) => device.crashes)).toEqual([]);
  },

  device: async ({ newDevice }, provide) => provide(await newDevice()),
});
