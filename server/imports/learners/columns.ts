import { foldText } from "@/domain/search/words";

/** The headings of each column in English, French, Spanish and Polish, the likeliest first. */
const HEADINGS = {
  email: `email, email address, mail, mail address, courriel, adresse email, adresse mail, adresse électronique,
    adresse de courriel, adresse courriel, adresse de messagerie, mél, correo, correo electrónico,
    dirección de correo, dirección de correo electrónico, adres email, poczta, emails, email addresses, work email`,
  fullName: `full name, name and surname, first and last name, nom complet, prénom et nom, nom et prénom, nom prénom,
    prénom nom, nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre, imię i nazwisko,
    nazwisko i imię, imię nazwisko`,
  firstName: "first name, given name, forename, first, prénom, prénoms, nombres, nombre de pila, imię, imiona",
  /** The whole name, or the half that has no column of its own. */
  name: `name, nom, nombre, display name, learner name, employee name, participant name, student name, nazwa, learner,
    participant, employee, apprenant, alumno, participante, uczestnik`,
  lastName: `last name, surname, family name, last, nom de famille, nom d'usage, apellidos, apellido, apellido(s),
    primer apellido, apellido 1, apellido paterno, nazwisko`,
  secondLastName: "segundo apellido, apellido 2, apellido materno",
  organisation: `organisation, organization, organización, organizacja, organisation name, organization name, org,
    organisme, organismo, institution, institución, instytucja, employer, employeur, pracodawca, company, company name,
    société, entreprise, empresa, compañía, firma, ministry, ministère, ministerio, ministerstwo, agency, administration,
    établissement, entidad, urząd, jednostka, department, département, service, departamento, dział`,
};

export type Column = keyof typeof HEADINGS;
/** Where each column is in a row. */
export type Columns = Partial<Record<Column, number>>;

const LONGEST_HEADING = 80;
const keyOf = (heading: string): string =>
  heading.length > LONGEST_HEADING ? "" : foldText(heading).replace(/[^\p{L}\d]/gu, "");

const KNOWN = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(",").map((heading, rank) => [keyOf(heading.trim()), { column: column as Column, rank }] as const),
  ),
);

/** The columns that a row names, if it is a row of headings. */
export function columnsOf(cells: string[]): Columns {
  if (cells.some((cell) => cell.includes("@"))) return {};
  const known = cells.flatMap((cell, index) => {
    const heading = cell && KNOWN.get(keyOf(cell));
    return heading ? { ...heading, index } : [];
  });
  const bestLast = known.sort((one, other) => other.rank - one.rank || other.index - one.index);
  return Object.fromEntries(bestLast.map(({ column, index }) => [column, index]));
}

/** The columns that make up a name, in the order in which it is said. */
export function nameColumns({ fullName, firstName, name, lastName, secondLastName }: Columns): number[] {
  const hasBothHalves = firstName !== undefined && lastName !== undefined;
  if (fullName !== undefined && !hasBothHalves) return [fullName];
  return [firstName, hasBothHalves ? undefined : name, lastName, secondLastName].filter((index) => index !== undefined);
}
