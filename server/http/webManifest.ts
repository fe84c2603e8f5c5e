import { readSchoolSettings } from "../identity/settings";
import type { Routes } from "./routes";

/** What a browser needs to install the web app under the school's name. */
export const webManifestRoutes: Routes = (app, school) => {
  app.get(
    "/manifest.webmanifest",
    { config: { access: "public" }, schema: { summary: "Read the web app's manifest" } },
    async (_request, reply) =>
      reply.type("application/manifest+json").send({
        id: "/",
        name: (await readSchoolSettings(school)).name,
        start_url: "/",
        display: "standalone",
        background_color: "#FFFFFF",
        theme_color: "#FFFFFF",
        icons: ["any", "maskable"].flatMap((purpose) =>
          [192, 512].map((px) => ({ src: `/icon-${px}.png`, sizes: `${px}x${px}`, type: "image/png", purpose })),
        ),
      }),
  );
};
