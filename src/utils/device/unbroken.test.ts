const { unbroken } = jest.requireActual('./unbroken');

test('a phone gets no place to break a line inside a figure', () => {
  expect(unbroken('Spray 2 fl oz from 6–11 am')).toBe(
    'Spray 2\u00a0fl\u00a0oz from 6–\u206011\u00a0am',
  );
});
