import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';

import { HttpError, createValidationError } from './problem.js';
import type { Route, UploadOptions } from './route.js';

const DEFAULT_MAX_BODY_BYTES = 32 * 1024;
const MAX_TEXT_FIELD_COUNT = 16;

/** Fills `request.body` and returns the uploaded files by field name. */
type BodyReader = (
  request: Request,
  response: Response,
) => Promise<Record<string, Buffer>>;

export function getRequestContentType(route: Route): string {
  if (route.upload) {
    return 'multipart/form-data';
  }
  return route.bodyFormat === 'form'
    ? 'application/x-www-form-urlencoded'
    : 'application/json';
}

function createUploadReader(
  { fileFields, maxFileBytes }: UploadOptions,
  maxFieldBytes: number,
): BodyReader {
  const parseMultipart = promisify(
    multer({
      limits: {
        fileSize: maxFileBytes,
        files: fileFields.length,
        fields: MAX_TEXT_FIELD_COUNT,
        fieldSize: maxFieldBytes,
      },
    }).fields(fileFields.map(name => ({ name, maxCount: 1 }))),
  );

  return async (request, response) => {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      if (
        error instanceof multer.MulterError &&
        error.code === 'LIMIT_FILE_SIZE'
      ) {
        throw new HttpError(
          413,
          'file_too_large',
          `The file in "${error.field}" exceeds ${maxFileBytes} bytes`,
        );
      }
      throw new HttpError(
        400,
        'malformed_request',
        `Expected a multipart body with one file in each of: ${fileFields.join(', ')}`,
      );
    }
    const files: Record<string, Buffer> = {};
    for (const field of fileFields) {
      const file = Array.isArray(request.files)
        ? undefined
        : request.files?.[field]?.[0];
      if (!file) {
        throw createValidationError([
          { path: `body.${field}`, message: 'Expected a file' },
        ]);
      }
      files[field] = file.buffer;
    }
    return files;
  };
}

function createTextReader(route: Route, limit: number): BodyReader {
  const parseBody = promisify(
    route.bodyFormat === 'form'
      ? express.urlencoded({ limit })
      : express.json({ limit }),
  );
  return async (request, response) => {
    await parseBody(request, response);
    return {};
  };
}

export function createBodyReader(route: Route): BodyReader {
  if (!route.body && !route.upload) {
    return () => Promise.resolve({});
  }
  const contentType = getRequestContentType(route);
  const maxBodyBytes = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const readBody = route.upload
    ? createUploadReader(route.upload, maxBodyBytes)
    : createTextReader(route, maxBodyBytes);

  return async (request, response) => {
    if (request.get('Content-Type') && request.is(contentType) === false) {
      throw new HttpError(
        415,
        'unsupported_media_type',
        `Expected Content-Type ${contentType}`,
      );
    }
    return readBody(request, response);
  };
}
