mod campaigns;
mod links;
mod promoters;
