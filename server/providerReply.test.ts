import { expect, test } from 'vitest';
import { readJson } from './providerReply';

test('an endless reply is dropped after its first megabytes', async () => {
  const source = { bytes: 0, cancelled: false };
  const endless = new ReadableStream({
    pull(controller) {
      source.bytes += 65_536;
      controller.enqueue(Buffer.alloc(65_536, ' '));
    },
    cancel: () => void (source.cancelled = true),
  });
  await expect(readJson(new Response(endless))).rejects.toThrow('maxBuffer');
  expect(source.bytes).toBeLessThan(3_000_000);
  expect(source.cancelled).toBe(true);
});
