import { AjvCompiler, type ValidatorFactory } from '@fastify/ajv-compiler';
import {
  SerializerSelector,
  type Serializer,
  type SerializerFactory,
} from '@fastify/fast-json-stringify-compiler';

let compileValidator: ReturnType<ValidatorFactory> | undefined;

const buildValidator: ValidatorFactory = (sharedSchemas, options) =>
  (compileValidator ??= AjvCompiler()(sharedSchemas, options));

const serializerBySchema = new Map<unknown, Serializer>();

const buildSerializer: SerializerFactory = (sharedSchemas, options) => {
  const compileSerializer = SerializerSelector()(sharedSchemas, options);
  return route => {
    const serializer =
      serializerBySchema.get(route.schema) ?? compileSerializer(route);
    serializerBySchema.set(route.schema, serializer);
    return serializer;
  };
};

/**
 * Fastify's default compilers, with their results shared by the apps of one worker.
 * Compiling schemas is most of the time that an app takes to start.
 */
export const compilersFactory = {
  buildValidator,
  buildSerializer,
};
