// Plain HTML pages for people who are not in the app.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { compile } from 'handlebars';

export type PageLanguage = 'ar' | 'en';

interface PageContent {
  language: PageLanguage;
  title: string;
}

const LANGUAGES = {
  ar: { direction: 'rtl', other: { code: 'en', name: 'English' } },
  en: { direction: 'ltr', other: { code: 'ar', name: 'العربية' } },
};

const compileFile = (path: string): ((content: object) => string) =>
  compile(readFileSync(path, 'utf8'));

const layout = compileFile(join(__dirname, 'page-layout.hbs'));

/** The `lang` in the address, or else the browser's language. */
export function pageLanguage(request: Request): PageLanguage {
  return (request.query.lang ?? request.acceptsLanguages('ar', 'en')) === 'en' ? 'en' : 'ar';
}

/** Compiles a Handlebars file into a function that renders a whole page. */
export function pageTemplate(path: string): <Content extends PageContent>(page: Content) => string {
  const main = compileFile(path);
  return (page) => layout({ ...page, ...LANGUAGES[page.language], main: main(page) });
}

export const ReturnsHtml = (): MethodDecorator =>
  ApiResponse({ status: HttpStatus.OK, content: { 'text/html': { schema: { type: 'string' } } } });
