import type { DemoCompany } from "./demoCompany";

const PRICE_LIST = `V;050;A;20270104;EUR;Baustoffe Rhein-Main;Artikel;
A;N;410025;Flexkleber C2 TE S1;grau, 25 kg;Sack;2;1;2385;
A;N;410026;Flexkleber C2 FT;weiß, schnell, 25 kg;Sack;2;1;3490;
A;N;410110;Natursteinkleber;weiß, 25 kg;Sack;2;1;4120;
A;N;420005;Fugenmörtel flexibel;silbergrau, 5 kg;Sack;2;1;1240;
A;N;430310;Sanitärsilikon;manhattan, 310 ml;Stck;2;1;685;
A;N;440050;Dichtband;120 mm;MTR;2;1;142;
A;N;450003;Fliesenkreuze;3 mm;Stck;2;1000;890;
A;N;510125;Innenfarbe Nassabriebklasse 1;weiß, 12,5 l;Eimer;2;1;6890;
A;N;520010;Tiefgrund LF;10 l;Gebinde;2;1;2750;
A;N;530020;Vlieskleber;gebrauchsfertig, 16 kg;Eimer;9;1;;
`;

export async function seedSupplierArticles({ staff }: DemoCompany): Promise<void> {
  const form = new FormData();
  form.append("file", new File([PRICE_LIST], "DATANORM.001"));
  await staff.thomas.post("/imports/supplier-articles", form);
}
