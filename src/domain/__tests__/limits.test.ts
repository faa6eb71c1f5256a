import openApi from '../../../server/openapi.json';
import { LIMITS, TEXT_LIMITS } from '../limits';

const entitySchemas = openApi.components.schemas.EntityFields.properties;

const textLimitCases = Object.entries(TEXT_LIMITS).flatMap(([entity, limits]) =>
  Object.entries(limits).map(([field, maxLength]) => ({ entity, field, maxLength })),
);

test.each(textLimitCases)(
  '$entity.$field has the length limit of the API',
  ({ entity, field, maxLength }) => {
    expect(entitySchemas[entity].properties[field].maxLength).toBe(maxLength);
  },
);

test('the stage size has the range of the API', () => {
  expect(entitySchemas.production.properties.stageWidth).toMatchObject({
    minimum: LIMITS.minStageMeters,
    maximum: LIMITS.maxStageMeters,
  });
});

test('a stroke has the point limit of the API', () => {
  expect(entitySchemas.stroke.properties.points.maxItems).toBe(LIMITS.strokePointCount * 3);
});

test('a script has the page limit of the API', () => {
  expect(entitySchemas.scriptFile.properties.pageCount.maximum).toBe(LIMITS.scriptPageCount);
});
