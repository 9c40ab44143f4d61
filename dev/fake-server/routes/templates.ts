import { defineFakeRoute, requireFound, type FakeRoute } from '../fakeRoute';
import { fakeOccasions, fakeTemplates } from '../fixtures/templates';

export function createTemplateRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('get', '/templates', ({ query }) => {
      const { category, language, type, occasionId, tag, search } = query;
      const items = fakeTemplates.filter(
        template =>
          (!category || category === 'new' || template.category === category) &&
          (!language || template.language === language) &&
          (!type || template.mediaType === type) &&
          (!occasionId || template.occasionId === occasionId) &&
          (!tag || template.tags.includes(tag)) &&
          (!search ||
            template.title.toLowerCase().includes(search.toLowerCase())),
      );
      return { items, nextPage: null };
    }),
    defineFakeRoute('get', '/templates/{id}', ({ params }) =>
      requireFound(fakeTemplates.find(({ id }) => id === params.id)),
    ),
    defineFakeRoute('get', '/occasions', () => ({
      items: fakeOccasions,
      nextPage: null,
    })),
  ];
}
