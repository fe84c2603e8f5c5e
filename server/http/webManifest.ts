import type { Routes } from "./routes";

/** What a browser needs to install the web app under the school's name. */
export const webManifestRoutes: Routes = (app, { settings }) => {
  app.get(
    "/manifest.webmanifest",
    { config: { access: "public" }, schema: { summary: "Read the web app's manifest" } },
    (_request, reply) =>
      reply.type("application/manifest+json").send({
        id: "/",
        name: settings.SCHOOL_NAME,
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
