import { describe, expect, it } from 'vitest';
import { startScriptedService } from './scriptedService.js';

const IMAGE_REQUEST = { imagePrompt: 'An owl' };

function buildImageResponse(image) {
  return { body: { data: [image] } };
}

describe('generateImage', () => {
  const base64Response = buildImageResponse({ b64_json: btoa('pixels') });

  it('requests one 1024x1024 picture without response_format', async () => {
    const { aiClient, requests } = await startScriptedService([base64Response]);

    await aiClient.generateImage(IMAGE_REQUEST);

    expect(requests[0].body).toEqual({
      model: 'image-model',
      n: 1,
      size: '1024x1024',
      prompt: expect.stringMatching(
        /^An owl\n.*flat colours.*dark outlines.*light background.*No lettering/s,
      ),
    });
  });

  it('decodes b64_json', async () => {
    const { aiClient } = await startScriptedService([base64Response]);

    expect(String(await aiClient.generateImage(IMAGE_REQUEST))).toBe('pixels');
  });

  it('downloads a url on the configured origin', async () => {
    const responses = [];
    const { aiClient, origin } = await startScriptedService(responses);
    responses.push(
      buildImageResponse({ b64_json: null, url: `${origin}/owl.png` }),
      { body: 'pixels' },
    );

    expect(String(await aiClient.generateImage(IMAGE_REQUEST))).toBe('pixels');
  });

  it('does not request a url on another origin', async () => {
    const otherService = await startScriptedService([{ body: 'pixels' }]);
    const { aiClient } = await startScriptedService([
      buildImageResponse({ url: `${otherService.origin}/owl.png` }),
    ]);

    await expect(aiClient.generateImage(IMAGE_REQUEST)).rejects.toThrow(
      'outside the origin of baseUrl',
    );
    expect(otherService.requests).toEqual([]);
  });

  it('limits the size of a download', async () => {
    const { aiClient } = await startScriptedService([
      buildImageResponse({ url: '/owl.png' }),
      { body: 'a'.repeat(12_000_001) },
    ]);

    await expect(aiClient.generateImage(IMAGE_REQUEST)).rejects.toThrow(
      'image response exceeds 12000000 bytes',
    );
  });

  it.each(['moderation_blocked', 'content_policy_violation'])(
    'treats HTTP 400 with %s as a final refusal',
    async code => {
      const { aiClient } = await startScriptedService([
        { status: 400, body: { error: { code } } },
        base64Response,
      ]);

      await expect(aiClient.generateImage(IMAGE_REQUEST)).rejects.toMatchObject(
        { name: 'AiRefusalError' },
      );
    },
  );
});

describe('generateSpeech', () => {
  it.each(['mp3', 'wav'])('sends the voice and the format %s', async format => {
    const { aiClient, requests } = await startScriptedService(
      [{ body: 'audio' }],
      { format },
    );

    await aiClient.generateSpeech({ text: 'Hello.' });

    expect(requests[0].body).toEqual({
      model: 'speech-model',
      voice: 'calm',
      input: 'Hello.',
      response_format: format,
    });
  });
});
