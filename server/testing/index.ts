export { createClient, type Answer, type Client } from "./client";
export { ADMIN_EMAIL, startSchool, type TestSchool, type TestUser } from "./school";
