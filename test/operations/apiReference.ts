import { API_PREFIX, type Endpoint } from '@quadside/core/common';
import { getRequestsPerMinute } from '@quadside/server/transport/router';

const INTRODUCTION = `# API reference

Generated from the endpoint definitions in \`core/\` by \`npm run docs:api\`. A running server gives the
full schemas at \`${API_PREFIX}/openapi.json\`. Socket events are in [chat.md](chat.md).

- Every path starts with \`${API_PREFIX}\`. Send the session token as \`Authorization: Bearer TOKEN\`.
- Access is \`public\` (anyone), \`session\` (signed in, even if suspended or without a profile), \`member\` or \`moderator\`.
- A refusal is \`{ code, message, fields? }\`, and its message is fit to show. A record that the caller may not see is a 404.
- Money is integer cents. Dates are \`YYYY-MM-DD\` in the campus's time zone, and instants are ISO 8601 in UTC.
- A list returns \`{ items, nextCursor }\`. Pass \`nextCursor\` as \`cursor\` to read the next page.
- The limit is requests a minute to that route, for each user, or for each IP address on a public route.
`;

function listInputFields(operation) {
  const queryFields = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  const bodySchema = operation.requestBody?.content['application/json'].schema ?? {};
  const bodyFields = (bodySchema.anyOf ?? bodySchema.oneOf ?? [bodySchema])
    .flatMap((variant) => Object.keys(variant.properties ?? {}))
    .map((name) => ({ name, required: bodySchema.required?.includes(name) }));
  return [
    ...new Set(
      [...queryFields, ...bodyFields].map(
        ({ name, required }) => `\`${name}${required ? '' : '?'}\``,
      ),
    ),
  ];
}

/** Renders docs/api.md, with one table for each first path segment. */
export function renderApiReference(endpoints: Endpoint[], openApiDocument) {
  const getResource = (endpoint: Endpoint) => endpoint.path.split('/')[1];

  function renderRow(endpoint: Endpoint) {
    const { method, path, summary, access = 'member' } = endpoint;
    const operation =
      openApiDocument.paths[API_PREFIX + path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    return `| \`${method} ${path}\` | ${summary} | ${listInputFields(operation).join(', ')} | ${access} | ${getRequestsPerMinute(endpoint)} |`;
  }

  const sections = [...new Set(endpoints.map(getResource))]
    .sort()
    .map((resource) =>
      [
        `## /${resource}\n`,
        '| Route | Purpose | Query or body | Access | Limit |',
        '| --- | --- | --- | --- | --- |',
        ...endpoints.filter((endpoint) => getResource(endpoint) === resource).map(renderRow),
      ].join('\n'),
    );
  return `${INTRODUCTION}\n${sections.join('\n\n')}\n`;
}
