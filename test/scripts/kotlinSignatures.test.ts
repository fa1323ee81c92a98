import {listMissingOverrides} from '../../scripts/kotlinSignatures';

const JAVA_SPEC =
  'public abstract double getAge(@Nullable String id, boolean isExact);';

it('accepts an override whose parameters span several lines', () => {
  const kotlinModule =
    'override fun getAge(\n  id: String?,\n  isExact: Boolean\n): Double = 1.0';

  expect(listMissingOverrides(JAVA_SPEC, kotlinModule)).toEqual([]);
});

it.each([
  ['is absent', ''],
  [
    'has another parameter type',
    'override fun getAge(id: String?, isExact: Int): Double',
  ],
  [
    'has another nullability',
    'override fun getAge(id: String, isExact: Boolean): Double',
  ],
  [
    'has another return type',
    'override fun getAge(id: String?, isExact: Boolean): Int',
  ],
])('reports a method whose override %s', (_difference, kotlinModule) => {
  expect(listMissingOverrides(JAVA_SPEC, kotlinModule)).toEqual([
    'getAge(String?, Boolean): Double',
  ]);
});
