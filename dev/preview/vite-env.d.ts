// Not 'vite/client', which would type the app's images as URLs.
/// <reference types="vite/types/importMeta.d.ts" />

interface ImportMetaEnv {
  readonly VITE_API_BASE_URL?: string;
}
