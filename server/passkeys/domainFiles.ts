import { notFound } from "../http/errors";
import type { Routes } from "../http/routes";

/** Phones fetch these to learn that the school's app may use the passkeys of its domain. */
export const domainFileRoutes: Routes = (app, { settings }) => {
  const config = { access: "public" } as const;

  app.get(
    "/.well-known/apple-app-site-association",
    { config, schema: { summary: "Name the iOS app that may use passkeys" } },
    async () => {
      if (!settings.IOS_APP_ID) throw notFound("file");
      return { webcredentials: { apps: [settings.IOS_APP_ID] } };
    },
  );

  app.get(
    "/.well-known/assetlinks.json",
    { config, schema: { summary: "Name the Android app that may use passkeys" } },
    async () => {
      if (!settings.ANDROID_PACKAGE || settings.ANDROID_CERT_SHA256.length === 0) throw notFound("file");
      return [
        {
          relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
          target: {
            namespace: "android_app",
            package_name: settings.ANDROID_PACKAGE,
            sha256_cert_fingerprints: settings.ANDROID_CERT_SHA256,
          },
        },
      ];
    },
  );
};
