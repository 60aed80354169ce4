export { type Bar, drawBars, drawFacts, type Fact } from './blocks';
export { GAP, ink, page, type TextStyle, textStyles } from './look';
export { drawPhoto, drawPhotos } from './photos';
export { drawTable, type StyledText, type TableCell, type TableColumn } from './table';
export { heightOf } from './typesetter';
export { type PartLabels, PdfWriter } from './writer';
