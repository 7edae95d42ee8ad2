import { routes } from '@iol/contract';
import { callerWith } from '../../../../test/support/caller';
import { serverForFile } from '../../../../test/support/server';

const server = serverForFile();

test('the OpenAPI document holds every route, with path parameters apart from the body', async () => {
  const { paths } = await callerWith(server).call('describeApi');

  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
  const { parameters, requestBody } = paths['/surgeries/{surgeryId}/reservations'].post;
  expect(parameters).toContainEqual(expect.objectContaining({ name: 'surgeryId', in: 'path' }));
  expect(requestBody.content['application/json'].schema.required).toEqual(['productId']);
});
