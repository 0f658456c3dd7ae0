export type SheetName = 'menu' | 'edit' | 'note' | 'control' | 'analysis';
