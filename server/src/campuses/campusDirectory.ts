import { coordinatesSchema, createTextSchema, getDistanceKm } from '@quadside/core/common';
import { readFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { z } from 'zod';
import { getStreetKey } from '../geocoding/streetNames';
import { SetupError } from '../platform/settings';
import { ssoProviderSchema } from '../signIn/ssoProvider';

const nameSchema = createTextSchema({ maxLength: 80, requiredMessage: 'Expected a name' });

function isTimeZone(timeZone: string): boolean {
  try {
    new Date(0).toLocaleString('en-CA', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const campusFileSchema = z
  .strictObject({
    name: nameSchema,
    city: nameSchema,
    emailDomains: z
      .array(
        z
          .string()
          .trim()
          .toLowerCase()
          .regex(z.regexes.domain, 'Expected a domain like example.ca'),
      )
      .min(1),
    ssoProvider: ssoProviderSchema.nullable().default(null),
    center: coordinatesSchema,
    radiusKm: z.number().positive().max(50),
    currency: z
      .string()
      .toUpperCase()
      .refine(
        (code) => Intl.supportedValuesOf('currency').includes(code),
        'Expected an ISO 4217 code like CAD',
      ),
    timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone like America/Toronto'),
    meetSpots: z.array(coordinatesSchema.extend({ label: nameSchema })).min(1),
  })
  .superRefine(({ center, radiusKm, meetSpots }, context) => {
    meetSpots.forEach((spot, index) => {
      if (getDistanceKm(center, spot) <= radiusKm) return;
      const message = `"${spot.label}" is more than radiusKm (${radiusKm}) from center`;
      context.addIssue({ code: 'custom', path: ['meetSpots', index], message });
    });
  });

const streetSchema = z
  .object({
    name: nameSchema,
    points: z
      .record(
        z.string().regex(/^[1-9]\d{0,5}$/),
        z.tuple([coordinatesSchema.shape.lat, coordinatesSchema.shape.lng]),
        'Expected an object that maps house numbers to [lat, lng]',
      )
      .refine((points) => Object.keys(points).length >= 2, 'Expected at least 2 points'),
  })
  .transform(({ name, points }) => ({
    name,
    key: getStreetKey(name),
    // Integer keys are enumerated in ascending order.
    points: Object.entries(points).map(([number, [lat, lng]]) => ({
      number: Number(number),
      lat,
      lng,
    })),
  }));

export interface CampusData extends z.infer<typeof campusFileSchema> {
  slug: string;
  streets: z.infer<typeof streetSchema>[];
}

async function readJsonFile<Output>(path: string, schema: z.ZodType<Output>): Promise<Output> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    return schema.parse(JSON.parse(text));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new SetupError(`Cannot load ${path}:\n${detail}`);
  }
}

/** Reads and validates a campus's data directory. The directory's name is the campus's slug. */
export async function readCampusDirectory(directory: string): Promise<CampusData> {
  const campus = await readJsonFile(join(directory, 'campus.json'), campusFileSchema);
  const streetsPath = join(directory, 'streets.json');
  const streets = await readJsonFile(streetsPath, z.array(streetSchema).max(10_000));

  const keys = streets.map((street) => street.key);
  const duplicate = streets.find((street, index) => keys.indexOf(street.key) < index);
  if (duplicate) throw new SetupError(`${streetsPath} lists "${duplicate.name}" twice.`);
  return { ...campus, streets, slug: basename(resolve(directory)).toLowerCase() };
}
