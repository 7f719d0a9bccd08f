import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLET_FILE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|sortables|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$|^(?!.*node_modules).*\/(src|dev)\/.*\.tsx?$/;
const WORKLET_CODE_PATTERN = /worklet|reanimated|Gesture|useAnimated|useDerived/;

/** vite-plugin-rnw does not run the worklets Babel plugin, and without it animations and drags do nothing. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (!WORKLET_FILE_PATTERN.test(filename) || !WORKLET_CODE_PATTERN.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result.code, map: result.map };
    },
  };
}

export default defineConfig({
  root: 'dev/preview',
  plugins: [createWorkletsPlugin(), rnw()],
  optimizeDeps: { rolldownOptions: { plugins: [createWorkletsPlugin()] } },
  server: { strictPort: true },
});
