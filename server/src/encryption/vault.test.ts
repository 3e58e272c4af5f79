import { expect, test } from 'vitest';
import { kits } from '../kits/kits.tables';
import { Vault } from './vault';

const oldKey = { id: 1, secret: Buffer.alloc(32, 1) };
const newKey = { id: 2, secret: Buffer.alloc(32, 2) };
const vault = new Vault([oldKey]);
const seal = () => vault.seal(kits.sealedMarkerCodes, 'row-1', ['vitamin_d']);

test('a sealed value cannot be read from its bytes', () => {
  expect(seal().includes('vitamin_d')).toBe(false);
});

test('a value sealed with an older key still opens', () => {
  expect(new Vault([newKey, oldKey]).open(kits.sealedMarkerCodes, 'row-1', seal())).toEqual([
    'vitamin_d',
  ]);
});

test('a value moved to another row does not open', () => {
  expect(() => vault.open(kits.sealedMarkerCodes, 'row-2', seal())).toThrow(/authenticate/);
});

test('a value moved to another column does not open', () => {
  expect(() => vault.open(kits.sealedAddress, 'row-1', seal())).toThrow(/authenticate/);
});

test('an altered value does not open', () => {
  const altered = seal();
  altered[altered.length - 3] ^= 1;
  expect(() => vault.open(kits.sealedMarkerCodes, 'row-1', altered)).toThrow(/authenticate/);
});

test('a missing key is named', () => {
  expect(() => new Vault([newKey]).open(kits.sealedMarkerCodes, 'row-1', seal())).toThrow(
    'key 1 is missing',
  );
});
