import type { paths } from "./openApi.generated";

type Method = "get" | "post" | "put" | "patch" | "delete";

type Operations = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { name: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

type Operation = { [Named in Operations as Named["name"]]: Named["operation"] };
type Json<Holder> = Holder extends { content: { "application/json": infer Body } } ? Body : undefined;
type Part<Name extends string, Value> = [NonNullable<Value>] extends [never]
  ? { [Key in Name]?: never }
  : object extends NonNullable<Value>
    ? { [Key in Name]?: Value }
    : { [Key in Name]: NonNullable<Value> };

/** A route as the server's OpenAPI document has it, such as "GET /programs/{id}". */
export type Endpoint = keyof Operation;

export type RequestOf<Name extends Endpoint> = Part<"params", Operation[Name]["parameters"]["path"]> &
  Part<"query", Operation[Name]["parameters"]["query"]> &
  Part<"body", Json<Operation[Name]["requestBody"]>>;

export type ReplyOf<Name extends Endpoint> = Operation[Name]["responses"] extends { 200: infer Reply }
  ? Json<Reply>
  : undefined;

/** The request and `Options` as one argument, which may be left out when the route needs nothing. */
export type RequestArgument<Name extends Endpoint, Options = unknown> =
  object extends RequestOf<Name> ? [request?: RequestOf<Name> & Options] : [request: RequestOf<Name> & Options];

export type AnyRequest = { params?: Record<string, string>; query?: object; body?: unknown };

/** The path with its parameters filled in, and the query's values that are set. A media path keeps its slashes. */
export function addressOf(endpoint: Endpoint, { params = {}, query = {} }: AnyRequest = {}): string {
  const path = endpoint
    .slice(endpoint.indexOf(" ") + 1)
    .replace(/\{(\w+)\}/g, (_, name: string) => (name === "path" ? String : encodeURIComponent)(params[name] ?? ""));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return search.length > 0 ? `${path}?${search.join("&")}` : path;
}
