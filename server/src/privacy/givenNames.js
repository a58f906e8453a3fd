import { buildAlternation } from './patternMatching.js';

// Common given names in the three languages, folded. Names that can follow
// "I am" as an ordinary word (Christian, Frank, Linda, Blanca) are left out.
export const GIVEN_NAME = buildAlternation(`
  aaron abigail adam adrian adriana ahmed aiden aisha aitana alba alberto alejandra
  alejandro alex alexander alfie ali alice alicia alvaro amelia amelie amir amy ana
  andrea andres andrew anna anton antonio archie aria arthur ava bella ben benjamin
  bruno caleb camila carla carlos carmen carter catalina charles charlie charlotte
  chloe chris clara claudia connor cristina daisy daniel daniela david diego dylan
  eduardo edward eleanor elena elias elijah elizabeth ella ellie emil emilia emiliano
  emily emma eric erik erika ethan eva evelyn evie fatima felipe felix fernanda
  fernando finley finn florence florian francisco freddie freya frieda gabriel
  gabriela george gonzalo grace greta guillermo hanna hannah hannes hans harper harry
  hazel hector henry holly hugo ida iker ines irene isaac isabel isabella isabelle
  isla ivan ivy jack jackson jacob jaime jake jakob james jamie jan jana jane javier
  jayden jessica jimena joaquin joe johanna john jonas jonathan jorge jose joseph josh
  joshua juan julia julian julieta karl kate katharina katie kevin kim lara laura
  layla lea leah lena leni leo leon leonardo leonie levi lewis liam lilly lily lina
  linus lisa logan lola lotta louis luca lucas lucia lucy luis luisa lukas luke luna
  madison maja manuel mara marco marcos maria mariana marie mario mark marta martin
  martina mary mason mateo mathilda matias matilda mats matteo matthew max maximilian
  maya mehmet mia michael miguel mila millie mohammed molly moritz muhammad natalia
  nathan nele nico nicolas niklas nina noah nora oliver olivia omar oscar oskar owen
  pablo paul paula pedro penelope peter philipp phoebe poppy priya rafael raul
  regina renata riley robert rodrigo rosie ruby ryan sam samuel santiago sara sarah
  scarlett sebastian sergio sienna simon sofia sophia sophie theo theodore thiago
  thomas tim toby tom tomas tommy tyler valentina valeria victor victoria violet
  william willow ximena yusuf zara zoe`);
