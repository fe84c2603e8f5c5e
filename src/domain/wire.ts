/** Every reply of our server has this header. A reply without it came from something in between. */
export const API_VERSION_HEADER = "X-Api-Version";
export const API_VERSION = "1";
