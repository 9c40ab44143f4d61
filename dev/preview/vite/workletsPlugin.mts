import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Applies the Babel plugin without which Reanimated's hooks never update. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /from 'react-native-(reanimated|worklets|gesture-handler)'/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('x')
              ? ['typescript', 'jsx']
              : ['typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
