import path from 'node:path';
import { createCanvas, GlobalFonts, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas';
import { lightColors } from '../../../src/theme/colors';
import { ROOT_DIRECTORY } from '../../stack/paths';

const FONT_FILES = {
  Print: 'src/assets/fonts/Poppins-Regular.ttf',
  PrintBold: 'src/assets/fonts/Poppins-SemiBold.ttf',
  Handwriting: 'node_modules/@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf',
};
for (const [family, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(path.join(ROOT_DIRECTORY, file), family);
}

const PHOTO_COLORS = {
  desk: '#8B6B4A',
  paper: '#FBF8EF',
  rule: '#C5D3E8',
  margin: '#E3A1A1',
  ink: '#1F3A93',
};
const JPEG_QUALITY = 80;
const A4 = { width: 595, height: 842 };

type TextContext = Pick<SKRSContext2D, 'measureText' | 'fillText'>;

/** Draws `text` wrapped to `width`, and returns the baseline of the next line. */
function drawParagraph(
  context: TextContext,
  text: string,
  { x, y, width, lineHeight }: Record<'x' | 'y' | 'width' | 'lineHeight', number>,
): number {
  const lines = [''];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`.trim();
    if (context.measureText(extendedLine).width > width) {
      lines.push(word);
    } else {
      lines[lines.length - 1] = extendedLine;
    }
  }
  lines.forEach((line, index) => context.fillText(line, x, y + index * lineHeight));
  return y + lines.length * lineHeight;
}

/** A JPEG of a slightly rotated sheet of paper on a desk. */
function drawPhoto(
  width: number,
  height: number,
  drawContent: (context: SKRSContext2D) => void,
): Buffer {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = PHOTO_COLORS.desk;
  context.fillRect(0, 0, width, height);
  context.translate(26, 14);
  context.rotate(0.014);
  context.fillStyle = PHOTO_COLORS.paper;
  context.fillRect(0, 0, width - 40, height - 40);
  drawContent(context);
  return canvas.toBuffer('image/jpeg', JPEG_QUALITY);
}

export function drawNotebookPage(paragraphs: string[], height = 1200): Buffer {
  const lineHeight = 56;
  return drawPhoto(900, height, context => {
    context.fillStyle = PHOTO_COLORS.rule;
    for (let y = 120; y < height - 60; y += lineHeight) {
      context.fillRect(0, y, 860, 2);
    }
    context.fillStyle = PHOTO_COLORS.margin;
    context.fillRect(90, 0, 2, height - 40);
    context.fillStyle = PHOTO_COLORS.ink;
    context.font = '38px Handwriting';
    let y = 112;
    for (const paragraph of paragraphs) {
      y = drawParagraph(context, paragraph, { x: 110, y, width: 720, lineHeight });
    }
  });
}

export function drawPrintedQuestion(question: { text: string; options: string[] }): Buffer {
  const layout = { x: 60, width: 740, lineHeight: 50 };
  return drawPhoto(900, 675, context => {
    context.fillStyle = lightColors.text;
    context.font = '33px PrintBold';
    let y = drawParagraph(context, question.text, { ...layout, y: 90 }) + 20;
    context.font = '31px Print';
    question.options.forEach((option, index) => {
      y = drawParagraph(context, `(${'abcdef'[index]})  ${option}`, { ...layout, y }) + 8;
    });
  });
}

export interface HandoutPage {
  heading: string;
  rows: { term: string; description: string }[];
}

/** An A4 PDF with one two-column table on each page. */
export function drawHandout(title: string, pages: HandoutPage[]): Buffer {
  const pdf = new PDFDocument({ title });
  pages.forEach(({ heading, rows }, pageIndex) => {
    const context = pdf.beginPage(A4.width, A4.height);
    context.fillStyle = lightColors.feature;
    context.fillRect(0, 0, A4.width, 132);
    context.fillStyle = lightColors.primary;
    context.font = '16px PrintBold';
    context.fillText(title, 40, 54);
    context.fillStyle = lightColors.onFeature;
    context.font = '30px PrintBold';
    context.fillText(heading, 40, 98);

    rows.forEach(({ term, description }, rowIndex) => {
      const top = 160 + rowIndex * 88;
      const cell = { y: top + 36, lineHeight: 26 };
      context.fillStyle = rowIndex % 2 === 0 ? lightColors.fill : lightColors.card;
      context.fillRect(28, top, A4.width - 56, 88);
      context.fillStyle = lightColors.text;
      context.font = '19px PrintBold';
      drawParagraph(context, term, { ...cell, x: 40, width: 200 });
      context.font = '19px Print';
      drawParagraph(context, description, { ...cell, x: 255, width: 300 });
    });

    context.fillStyle = lightColors.textSecondary;
    context.font = '12px Print';
    context.fillText(`Model-written sample, not for clinical use · ${pageIndex + 1}`, 40, 812);
    pdf.endPage();
  });
  return pdf.close();
}
