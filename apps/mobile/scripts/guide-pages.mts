import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const GUIDE_DIRECTORY = path.join(import.meta.dirname, '../../../docs/guide');
const BLOCK_SEPARATOR_PATTERN = /\n{2,}|\n(?=- |\d+\. )/;
const BLOCK_PATTERN = /^(?:(#{1,2}|-|\d+\.) )?(.*)$/;

interface GuidePage {
  readonly id: string;
  readonly title: string;
  /** marker is `##`, `-`, a number with its full stop, or empty for a paragraph. text keeps its `**` pairs. */
  readonly blocks: readonly { readonly marker: string; readonly text: string }[];
}

/** Reads docs/guide. Its pages use headings, paragraphs, flat lists and bold text, and nothing else of Markdown. */
export function readGuidePages(): GuidePage[] {
  return readdirSync(GUIDE_DIRECTORY).map((fileName) => {
    const markdown = readFileSync(path.join(GUIDE_DIRECTORY, fileName), 'utf8').trim();
    const unsupportedSyntax = /[`|]|\]\(|^###/m.exec(markdown)?.[0];
    if (unsupportedSyntax) throw new Error(`${fileName} contains ${unsupportedSyntax}, which the app cannot show`);
    const [heading, ...blocks] = markdown.split(BLOCK_SEPARATOR_PATTERN).map((block) => {
      const [, marker = '', text = ''] = BLOCK_PATTERN.exec(block.replace(/\s*\n\s*/g, ' ')) ?? [];
      return { marker, text };
    });
    return { id: path.basename(fileName, '.md'), title: heading?.text ?? '', blocks };
  });
}
