import { defineStrings } from './defineStrings';

const t = defineStrings('test', {
  jobs_one: '{{count, number}} job',
  jobs_other: '{{count, number}} jobs',
});

afterEach(() => jest.restoreAllMocks());

test('one number format serves every figure', () => {
  const { NumberFormat } = Intl;
  const made = jest.spyOn(Intl, 'NumberFormat').mockImplementation(NumberFormat);
  expect([1000, 4210, 1_234_567].map((count) => t('jobs', { count }))).toEqual([
    '1,000 jobs',
    '4,210 jobs',
    '1,234,567 jobs',
  ]);
  expect(made).toHaveBeenCalledTimes(1);
});
