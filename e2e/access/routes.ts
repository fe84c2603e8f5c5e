/** Each tour, with the files of app/ that it answers for. It fails unless it audits every one of them. */
export const TOURS = {
  start: ["sign-in", "onboarding", "(tabs)/index", "(tabs)/catalog", "+not-found"],
  program: ["program/[programId]", "downloads", "(tabs)/my-progress"],
  lessons: ["lesson/[programId]/[lessonId]"],
  player: [],
  packagedCourses: [],
  account: ["account"],
  community: [
    "(tabs)/inbox",
    "(tabs)/discussions",
    "forum/[forumId]/index",
    "forum/[forumId]/new",
    "thread/[threadId]",
  ],
  failures: [],
  builder: [
    "(tabs)/manage",
    "manage/new",
    "manage/program/[programId]",
    "manage/details/[programId]",
    "manage/order/[programId]",
  ],
  editor: ["manage/lesson/[programId]/[lessonId]"],
  imports: [],
  school: [
    "manage/learners/[programId]",
    "manage/enrollment/[enrollmentId]",
    "manage/events",
    "manage/areas",
    "manage/people",
  ],
  people: ["manage/person/[userId]", "manage/activity"],
  identity: ["manage/settings"],
};

export const ROUTES: string[] = Object.values(TOURS).flat();

/** The file that serves an address. */
export function routeOf(url: string): string {
  const path = new URL(url).pathname.replace(/\/$/, "");
  const pattern = (route) => `/${route}`.replace(/\/\(\w+\)|\/index$/g, "").replace(/\[\w+\]/g, "[^/]+");
  return ROUTES.find((route) => new RegExp(`^${pattern(route)}$`).test(path)) ?? "+not-found";
}
