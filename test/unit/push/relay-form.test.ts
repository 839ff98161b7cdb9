import { relayFormSchema } from '@/utils/push/relay-form';

test.each([
  [' Relay.Example.com/ ', 'https://relay.example.com'],
  ['https://example.com/nightjar/v1/alerts', 'https://example.com/nightjar'],
  ['https://relay.example.com/pair#eyJ2IjoxfQ', 'https://relay.example.com'],
  ['nas.local:8787', 'http://nas.local:8787'],
])('reads %j as %s', (address, expectedUrl) => {
  expect(relayFormSchema.parse({ address })).toEqual({ address: expectedUrl });
});

test.each([
  [' ', 'Enter the relay’s address'],
  ['http://relay.example.com', 'Plain HTTP works only on a local network'],
])('refuses %j', (address, expectedMessage) => {
  const { error } = relayFormSchema.safeParse({ address });
  expect(error?.issues).toMatchObject([{ message: expect.stringContaining(expectedMessage) }]);
});
