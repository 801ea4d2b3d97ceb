export const HEADER = "Date,Game,Player,Position,Score";
export const CLEAN_FILE = `${HEADER}
2024-03-15,Catan,José,1,10.5
2024-03-15,Catan,Bea,2,8
2024-03-22,Azul,Bea,1,1200
2024-03-22,Azul,José,2,-4
`;
export const CLEAN_PLAYS = [
  "2024-03-15 Catan: José 1 (10.5), Bea 2 (8)",
  "2024-03-22 Azul: Bea 1 (1200), José 2 (-4)",
];
